export const scanner = {
  title: 'Scanner',
  noPages: 'No pages yet',
  hint: 'Fit the whole page in the picture. It is cropped and straightened for you.',
  takePhoto: 'Take photo',
  addFromLibrary: 'Add photos',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  retakeTitle: 'Retake page {{pageNumber}}',
  pageTitle: 'Page {{pageNumber}} of {{pageCount}}',
  preview: 'Scan of page {{pageNumber}}',
  uncropped:
    'The edges of the page were unclear, so the whole photo is kept. Use Crop to set them.',
  addPage: 'Add page',
  deletePage: 'Delete page',
  deleteTitle: 'Delete page {{pageNumber}}?',
  defaultTitle: 'Scan {{date}}',
  thumbnail: {
    ready: 'Edit page {{pageNumber}}',
    uncropped: 'Edit page {{pageNumber}}, not cropped',
    processing: 'Processing page {{pageNumber}}',
    failed: 'Page {{pageNumber}} could not be read',
  },
  tools: {
    crop: 'Crop',
    rotate: 'Rotate',
    retake: 'Retake',
    earlier: 'Earlier',
    later: 'Later',
    moveEarlier: 'Move page earlier',
    moveLater: 'Move page later',
  },
  filter: {
    label: 'Filter',
    color: 'Colour',
    document: 'Document',
    original: 'Original',
    applyToAll: 'Use this filter for all pages',
    applied: 'All pages now have this filter.',
  },
  crop: {
    title: 'Crop',
    hint: 'Drag the corners onto those of the page.',
    corners: 'Corners of the page',
    corner: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomRight: 'Bottom right corner',
      bottomLeft: 'Bottom left corner',
    },
    position: '{{x}}% from the left, {{y}}% from the top',
    move: {
      left: 'Move corner left',
      up: 'Move corner up',
      down: 'Move corner down',
      right: 'Move corner right',
    },
    wholePhoto: 'Whole photo',
    findEdges: 'Find edges',
    apply: 'Apply',
  },
  saving: { title: 'Saving the scan', preparing: 'Preparing the pages…', uploading: 'Uploading…' },
  discard: {
    title: 'Discard this scan?',
    message_one: 'The scanned page has not been saved.',
    message_other: 'The {{count}} scanned pages have not been saved.',
  },
  interrupted: {
    title: 'You have an unfinished scan',
    continue: 'Continue the scan',
    discard: 'Discard the scan',
    later: 'Later',
  },
  denied: {
    title: 'Camera access is off',
    message:
      'Quillane needs the camera to scan paper. Allow it in settings, or add photos that you already have.',
    openSettings: 'Open Settings',
    browserTitle: 'Allow it in site settings',
    browserSteps:
      'Select the icon at the start of the address bar, turn on Camera, then select Retry.',
  },
  unavailable: {
    title: 'No camera available',
    message:
      'This device has no camera, or another app is using it. You can still add photos of the pages.',
  },
  unreadable: {
    title: 'This photo could not be read',
    message:
      'It is damaged, or in a format that this device cannot open. Retake the page or delete it.',
    heic: 'It is a HEIC photo, which this browser cannot open. Export it as JPEG and add it again, or use Safari or the phone app.',
  },
  errors: {
    pageLimit:
      'A scan holds at most {{limits.scanPages}} pages. Save this one, then scan the rest.',
    capture: 'The camera did not take the photo. Try again.',
    library:
      'These files could not be added. Choose photos, such as JPEG or PNG. Export a HEIC photo as JPEG first.',
    unreadablePage: 'The scan was not saved, because one of its pages could not be read.',
  },
};
