import { randomUUID } from 'node:crypto';
import type { Handlers, RecordedRequest } from './fakeApi';
import { FakeRecordTable } from './fakeRecordTable';
import { buildHttpError } from './httpErrors';

export const SIGN_IN_CODE = '482913';

interface FakeAccount {
  accountId: string;
  email: string | null;
  rigs: FakeRecordTable;
  trips: FakeRecordTable;
}

function buildAccount(email: string | null): FakeAccount {
  return { accountId: randomUUID(), email, rigs: new FakeRecordTable(), trips: new FakeRecordTable() };
}

function putRecord(table: FakeRecordTable, { baseRevision, ...content }: any) {
  const revision = table.putRecord(content, baseRevision);
  if (revision === null) {
    throw buildHttpError(409);
  }
  return { ...content, revision };
}

/** The server's sessions, rigs and trips. */
export function createFakeAccountServer() {
  const accountsByToken = new Map<string | undefined, FakeAccount>();
  const accountsByEmail = new Map<string, FakeAccount>();

  function getAccount(email: string): FakeAccount {
    accountsByEmail.set(email, accountsByEmail.get(email) ?? buildAccount(email));
    return accountsByEmail.get(email)!;
  }

  function createSession(account: FakeAccount) {
    const token = `token-${randomUUID()}`;
    accountsByToken.set(token, account);
    return { token, accountId: account.accountId, email: account.email };
  }

  function authenticateRequest({ token }: RecordedRequest): FakeAccount {
    const account = accountsByToken.get(token);
    if (!account) {
      throw buildHttpError(401);
    }
    return account;
  }

  function verifyCode({ body, token }: RecordedRequest) {
    if (body.code !== SIGN_IN_CODE) {
      throw buildHttpError(422, { fieldErrors: { code: "That code isn't right. Check your latest email." } });
    }
    const account = getAccount(body.email);
    const guest = accountsByToken.get(token);
    if (guest?.email === null) {
      for (const kind of ['rigs', 'trips'] as const) {
        guest[kind].listRows().forEach(({ id, revision, content }) => account[kind].saveRow(id, revision, content));
      }
      accountsByToken.delete(token);
    }
    return createSession(account);
  }

  const handlers: Handlers = {
    'POST /auth/guest': () => createSession(buildAccount(null)),
    'POST /auth/code': () => undefined,
    'POST /auth/verify': verifyCode,
    'POST /auth/sign-out': ({ token }) => void accountsByToken.delete(token),
    'DELETE /account': (request) => {
      accountsByEmail.delete(authenticateRequest(request).email ?? '');
      accountsByToken.delete(request.token);
    },
    'GET /rigs': (request) => {
      const { records, cursor } = authenticateRequest(request).rigs.listChanges(request.params.since);
      return { rigs: records, cursor };
    },
    'GET /trips': (request) => {
      const { records, ...changes } = authenticateRequest(request).trips.listChanges(request.params.since);
      return { trips: records, ...changes };
    },
    'PUT /rigs': (request) => putRecord(authenticateRequest(request).rigs, request.body),
    'PUT /trips': (request) => putRecord(authenticateRequest(request).trips, request.body),
    'DELETE /trips/*': (request) => {
      const tripId = request.endpoint.split('/')[2];
      if (!authenticateRequest(request).trips.deleteRecord(tripId, request.params.baseRevision)) {
        throw buildHttpError(409);
      }
    },
  };

  return {
    handlers,
    getAccount,
    expireSessions: () => accountsByToken.clear(),
    deleteAccounts: () => [accountsByToken, accountsByEmail].forEach((accounts) => accounts.clear()),
  };
}

/** Outlives one `installFakeApi`, as the server outlives an app restart. */
export const fakeAccountServer = createFakeAccountServer();
