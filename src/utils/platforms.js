export const PLATFORM_NAMES = { whatsapp: 'WhatsApp', instagram: 'Instagram', messenger: 'Messenger' };

export const PLATFORMS = Object.keys(PLATFORM_NAMES);
