export const CONNECTION_ERROR_MESSAGES = {
  account_in_use: 'This account is connected to another Foyer workspace. Disconnect it there first.',
  meta_app_mismatch:
    "This token was made for a different Meta app, so messages would never reach Foyer. Make one for Foyer's app.",
  meta_login_invalid: 'That sign-in has expired. Start again.',
  meta_login_not_configured:
    "Meta sign-in isn't set up for this channel. Ask whoever runs your Foyer server, or use an access token.",
  meta_refused: "Meta didn't give access to that account. Check that it's the right one and that you manage it.",
  meta_token_rejected: "Meta didn't accept the token. It may have expired or be missing a permission.",
  meta_unavailable: "Meta isn't responding. Try again in a moment.",
  no_accounts: 'No account was shared with Foyer. Try again and tick the one you want to connect.',
};

export const PLATFORM_GUIDES = {
  whatsapp: {
    summary: 'Your business number',
    steps: [
      'Sign in with the Facebook account that manages your business.',
      'Choose your WhatsApp number, or add one that can receive a code by text or call.',
      'Add a payment method at Meta. It charges for templates, such as reminders.',
    ],
    accountIdLabel: 'Phone number ID',
    accountIdHint: 'In WhatsApp Manager, under Phone numbers. It is not the number itself.',
    tokenHint: 'From a system user in Meta Business Settings, with WhatsApp messaging and management allowed.',
  },
  instagram: {
    summary: 'Direct messages and story replies',
    steps: [
      'Make sure your Instagram account is a professional account.',
      "In Instagram's message settings, allow connected tools to access messages.",
      'Sign in with Meta and choose the account.',
    ],
    accountIdLabel: 'Instagram account ID',
    accountIdHint: 'In Meta Business Settings, under Accounts → Instagram accounts.',
    tokenHint: 'From a system user in Meta Business Settings, with Instagram messages allowed.',
  },
  messenger: {
    summary: 'Messages to your Facebook Page',
    steps: [
      'Sign in with a Facebook account that has full control of your Page.',
      'Choose the Page.',
      'Leave every permission on, so Foyer can receive and send its messages.',
    ],
    accountIdLabel: 'Page ID',
    accountIdHint: 'In Meta Business Settings, under Accounts → Pages.',
    tokenHint: "The Page's own access token, with messaging allowed.",
  },
};

export function filterWhatsAppConnections(connections) {
  return connections.filter(({ platform, status }) => platform === 'whatsapp' && status === 'connected');
}

export function listNumberOptions(connections) {
  return connections.map(({ id, name, handle }) => ({ value: id, label: handle ?? name }));
}
