import { fillCannedResponse } from './cannedResponses';

test.each([
  ['Maya Tan', 'Hi {name}! See you, {Name}.', 'Hi Maya! See you, Maya.'],
  [null, 'Hi {name}!', 'Hi!'],
  [null, 'Welcome, {name}!', 'Welcome!'],
  ['$& Co', 'Hi {name}!', 'Hi $&!'],
])('fills the name %s into "%s"', (customerName, body, expectedText) => {
  expect(fillCannedResponse(body, customerName)).toBe(expectedText);
});
