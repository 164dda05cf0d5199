export * from './account';
export * from './appLinks';
export * from './invitationAccept';
export * from './password';
export * from './signIn';
export * from './singleSignOn';
