import { screen } from '@testing-library/react-native';

export const TEMPLATES_ROUTE = 'GET /connections/connection-1/templates';

export function createTemplate(fields) {
  return {
    id: '1',
    name: 'follow_up',
    language: 'en',
    header: '',
    body: 'Hi {{1}}, about {{2}}.',
    footer: '',
    buttons: [],
    parameters: ['1', '2'].map((name) => ({ key: `body_${name}`, component: 'body', name })),
    linkParameters: [],
    isSupported: true,
    unsupportedFeature: null,
    ...fields,
  };
}

/** Chooses the default template, and types `text` into the blank that has no initial value. */
export async function fillTemplate(user, text) {
  await user.press(await screen.findByRole('button', { name: /Follow up/ }));
  await user.paste(screen.getByLabelText('Blank 2'), text);
}
