export const settingsText = { title: 'Settings' };
