// Adds the guest stepper and the seat count on the submit button. The form also works without this script.
const form = document.querySelector('form');
const guestInput = form.querySelector('#guests');
const stepButtons = form.querySelectorAll('[data-step]');
const submitButton = form.querySelector('[type="submit"]');
const defaultLabel = submitButton.textContent;

function getGuestCount() {
  return guestInput?.validity.valid ? Number(guestInput.value) : 0;
}

function updateControls() {
  for (const button of stepButtons) {
    const nextCount = getGuestCount() + Number(button.dataset.step);
    button.hidden = false;
    button.disabled = nextCount < 0 || nextCount > Number(guestInput.max);
  }
  const seatCount = 1 + getGuestCount();
  const hasSession = Boolean(form.querySelector('[data-session-picker] :checked')?.value);
  submitButton.textContent = hasSession ? `Book ${seatCount} ${seatCount === 1 ? 'place' : 'places'}` : defaultLabel;
}

for (const button of stepButtons) {
  button.addEventListener('click', () => {
    guestInput.value = getGuestCount() + Number(button.dataset.step);
    updateControls();
  });
}

form.addEventListener('input', updateControls);
form.addEventListener('submit', () => {
  submitButton.textContent = 'Sending…';
});
// The event also fires when the browser restores the page from its history.
window.addEventListener('pageshow', updateControls);
updateControls();
