/** The pages that are open to everyone, signed in or not. */
export const INFO_PAGES = [
  { screen: 'Help', titleKey: 'info.help.title', icon: 'help-circle-outline' },
  { screen: 'Privacy', titleKey: 'info.privacy.title', icon: 'eye-off-outline' },
  { screen: 'About', titleKey: 'info.about.title', icon: 'information-circle-outline' },
] as const;
