/** Orders names as people expect: without regard to letter case, and "2" before "10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })
  .compare;
