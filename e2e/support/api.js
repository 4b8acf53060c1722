import { API_URL, STAND_INS_URL } from './environment';

/** Returns `{ get, post, put, patch, delete }` functions that resolve to the JSON body and throw on an error status. */
function createClient(baseUrl, headers = {}) {
  const createMethod = (method) => async (path, body) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, createMethod(name.toUpperCase())]),
  );
}

export const standIns = createClient(STAND_INS_URL);

/** Creates an account, as a member of `workspaceId` if given. Resolves to `{ name, email, password }`. */
export function createAccount({ name = 'Sam Rivera', workspaceId, role } = {}) {
  return standIns.post('/accounts', { name, workspaceId, role });
}

function logIn({ email, password }) {
  return createClient(API_URL).post('/auth/login', { email, password });
}

/** Signs in to the account's first workspace. Resolves to the account with `id`, `workspaceId`, `login` and `api`. */
export async function logInAsMember(account) {
  const login = await logIn(account);
  const workspaceId = login.workspaces[0].id;
  const api = createClient(API_URL, { Authorization: `Bearer ${login.token}`, 'X-Workspace-Id': workspaceId });
  return { ...account, id: (await api.get('/me')).id, workspaceId, login, api };
}

/** Creates an empty workspace and resolves to its owner, as logInAsMember does. */
export async function createOwner({ timeZone = 'Asia/Singapore', country = 'SG' } = {}) {
  const account = await createAccount({ name: 'Jo Lim' });
  const { token } = await logIn(account);
  await createClient(API_URL, { Authorization: `Bearer ${token}` }).post('/workspaces', {
    name: 'Oak Studio',
    timeZone,
    country,
  });
  return logInAsMember(account);
}

export async function createColleague(owner, { name = 'Noor Aziz', role = 'staff' } = {}) {
  return logInAsMember(await createAccount({ name, role, workspaceId: owner.workspaceId }));
}

export function listMails(recipient) {
  return standIns.get(`/mail/messages?recipient=${encodeURIComponent(recipient)}`);
}
