import { expect } from '@playwright/test';
import { getButton } from './actions';

/**
 * The screens of the seeded studio. `buttons` are pressed in order to reach the screen from `path`, and each entry of
 * `sheets` holds the buttons that open one of its sheets.
 */
export const SEEDED_SCREENS = {
  inbox: { path: '/inbox', sheets: { filters: ['Filters'] } },
  conversation: {
    path: '/inbox',
    buttons: [/^Maya Tan/],
    sheets: {
      assignee: [/^Assigned to/],
      menu: ['Conversation options'],
      add: ['Add to message'],
      'saved-replies': ['Add to message', 'Saved reply'],
      stickers: ['Stickers'],
      book: ['Book'],
      'open-slots': ['Open slots'],
    },
  },
  'closed-window': { path: '/inbox', buttons: [/^Priya/], sheets: { templates: ['Choose a template'] } },
  schedule: { path: '/schedule', sheets: { day: [/^Today, /], date: ['Go to date'], staff: [/^Staff filter/] } },
  session: { path: '/customers', buttons: [/Maya Tan/, /Reformer/], sheets: { booking: [/^Maya Tan/] } },
  'session-editor': { path: '/session-editor', sheets: { staff: [/^Staff:/] } },
  customers: { path: '/customers' },
  customer: { path: '/customers', buttons: [/Maya Tan/], sheets: { merge: ['Merge a duplicate'] } },
  'customer-sessions': { path: '/customers', buttons: [/Maya Tan/, /^Past \(/] },
  'customer-editor': { path: '/customers', buttons: [/Maya Tan/, 'Edit'] },
  'customer-import': { path: '/customers/import' },
  channels: { path: '/channels', sheets: { new: ['New channel'] } },
  channel: { path: '/channels', buttons: [/^instructors/], sheets: { menu: ['Channel options'] } },
  notifications: { path: '/notifications' },
  profile: { path: '/profile' },
  account: { path: '/account' },
  password: { path: '/account/password' },
  preferences: { path: '/preferences' },
  team: { path: '/team', sheets: { invite: ['Invite a teammate'], member: [/^Tom Chen/] } },
  workspaces: { path: '/workspaces' },
  'create-workspace': { path: '/workspaces/new', sheets: { 'time-zone': [/^Time zone/] } },
  'workspace-settings': { path: '/workspace', sheets: { delete: ['Delete workspace'] } },
  connections: { path: '/settings/channels' },
  'connect-channel': { path: '/settings/channels', buttons: [/^Connect WhatsApp/] },
  notices: { path: '/settings/automatic-messages' },
  services: { path: '/settings/services' },
  'service-editor': { path: '/settings/services', buttons: [/^Barre/] },
  roster: {
    path: '/roster',
    sheets: { day: ['Monday hours'], block: [/^Monday, 13:00/], 'time-off': ['Add', /^Time off/] },
  },
  forms: { path: '/forms' },
  form: { path: '/forms', buttons: [/Book a trial class/] },
  'form-editor': { path: '/forms', buttons: [/Book a trial class/, 'Edit'], sheets: { types: ['Add a field'] } },
  'ai-voice': { path: '/settings/ai-voice' },
  'saved-replies': { path: '/settings/saved-replies' },
  'saved-reply-editor': { path: '/settings/saved-replies', buttons: [/^Directions/] },
};

async function pressButtons(page, buttonNames) {
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).first().click();
  }
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** From a `page` at the screen's path, opens the screen and then each sheet, and awaits `inspect(viewName)` on each. */
export async function visitSeededScreen(page, screenName, inspect) {
  const { buttons = [], sheets = {} } = SEEDED_SCREENS[screenName];
  await pressButtons(page, buttons);
  await inspect(screenName);
  for (const [sheetName, buttonNames] of Object.entries(sheets)) {
    await pressButtons(page, buttonNames);
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await inspect(`${screenName}-${sheetName}`);
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
}
