const emailForm = document.getElementById('email-form');
const codeForm = document.getElementById('code-form');
const emailInput = document.getElementById('email');
const codeInput = document.getElementById('code');
const confirmation = document.getElementById('confirmation');

const CONNECTION_MESSAGE = "We couldn't reach Pullthru. Check your connection and try again.";

/** Rejects with a message for the user. */
async function sendRequest(path, options) {
  const response = await fetch(path, options).catch(() => null);
  if (response?.ok) {
    return response;
  }
  const error = await response?.json().catch(() => null);
  throw new Error(error?.message ?? CONNECTION_MESSAGE);
}

function postJson(path, body) {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function addSubmitHandler(form, submitForm) {
  const button = form.querySelector('button');
  const errorText = form.querySelector('[role="alert"]');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    errorText.textContent = '';
    try {
      await submitForm();
    } catch (error) {
      errorText.textContent = error.message;
    }
    button.disabled = false;
  });
}

addSubmitHandler(emailForm, async () => {
  await postJson('auth/code', { email: emailInput.value });
  codeForm.hidden = false;
  codeInput.focus();
});

addSubmitHandler(codeForm, async () => {
  const response = await postJson('auth/verify', { email: emailInput.value, code: codeInput.value });
  const { token } = await response.json();
  await sendRequest('account', { method: 'DELETE', headers: { Authorization: `Bearer ${token}` } });
  emailForm.hidden = true;
  codeForm.hidden = true;
  confirmation.hidden = false;
  confirmation.focus();
});
