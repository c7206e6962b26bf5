/** The state and the endpoints behind `createFakeApi`. */
import type {
  ApiErrorBody,
  Credentials,
  EmailCode,
  Rejection,
  SyncRequest,
  SyncResponse,
} from "@fukuro/core/api";
import type { Change } from "@fukuro/core/records";
import { isSameRecord } from "@fukuro/core/store";

const PAGE_SIZE = 2_000;

export interface FakeAccount extends Credentials {
  email: string | null;
  pushToken: string | null;
  pendingCode: EmailCode | null;
  isDeleted: boolean;
  /** Every accepted change, oldest first. A cursor is an index into it. */
  readonly changes: Change[];
}

export class FakeServerError extends Error {
  readonly status: number;
  readonly code: ApiErrorBody["code"];

  constructor(status: number, code: ApiErrorBody["code"]) {
    super(`Fake API error: status=${status}, code=${code}`);
    this.status = status;
    this.code = code;
  }
}

/** It validates nothing and resolves no conflicts: the latest upload of a record wins. */
export class FakeServer {
  /** Oldest first, deleted ones included. Tests may read and edit them. */
  readonly accounts: FakeAccount[] = [];
  /** Every code that was sent, oldest first. */
  readonly codes: string[] = [];
  /** Replace it to reject changes. */
  getRejectionCode: (change: Change) => Rejection["code"] | null = () => null;

  createAccount(fields: Partial<FakeAccount> = {}): FakeAccount {
    const accountNumber = this.accounts.length + 1;
    const account = {
      userId: `user-${accountNumber}`,
      token: `token-${accountNumber}`,
      email: null,
      pushToken: null,
      pendingCode: null,
      isDeleted: false,
      changes: [],
      ...fields,
    };
    this.accounts.push(account);
    return account;
  }

  authenticate(authorization: string | null): FakeAccount {
    const account = this.accounts.find(({ token }) => authorization === `Bearer ${token}`);
    if (!account) throw new FakeServerError(401, "unauthorized");
    if (account.isDeleted) throw new FakeServerError(401, "account_deleted");
    return account;
  }

  sendCode(account: FakeAccount, email: string): void {
    const code = String(12_345 + this.codes.length).padStart(6, "0");
    this.codes.push(code);
    account.pendingCode = { email, code };
  }

  verifyEmail(account: FakeAccount, input: EmailCode): void {
    if (account.email === input.email) return;
    checkCode(account, input);
    if (this.findAccountByEmail(input.email)) throw new FakeServerError(409, "email_in_use");
    account.email = input.email;
    account.pendingCode = null;
  }

  restoreAccount(account: FakeAccount, input: EmailCode): FakeAccount {
    checkCode(account, input);
    const restoredAccount = this.findAccountByEmail(input.email);
    if (!restoredAccount) throw new FakeServerError(404, "account_not_found");
    account.pendingCode = null;
    return restoredAccount;
  }

  syncChanges(account: FakeAccount, { since, changes }: SyncRequest): SyncResponse {
    const [cursorUserId, cursorIndex] = (since ?? `${account.userId}:0`).split(":");
    if (cursorUserId !== account.userId) throw new FakeServerError(409, "cursor_invalid");

    const pageEndIndex = Number(cursorIndex) + PAGE_SIZE;
    const hasMore = pageEndIndex < account.changes.length;
    let page = account.changes.slice(Number(cursorIndex), pageEndIndex);
    const rejections: Rejection[] = [];
    for (const change of changes) {
      const code = this.getRejectionCode(change);
      page = page.filter((stored) => !isSameRecord(stored, change));
      if (code === null) {
        account.changes.push(change);
      } else {
        rejections.push({ entity: change.entity, id: change.id, code });
        page.push(...account.changes.filter((stored) => isSameRecord(stored, change)).slice(-1));
      }
    }
    const cursor = `${account.userId}:${hasMore ? pageEndIndex : account.changes.length}`;
    return { cursor, hasMore, email: account.email, changes: page, rejections };
  }

  private findAccountByEmail(email: string): FakeAccount | undefined {
    return this.accounts.find((account) => account.email === email && !account.isDeleted);
  }
}

function checkCode({ pendingCode }: FakeAccount, { email, code }: EmailCode): void {
  if (pendingCode?.email !== email || pendingCode.code !== code) {
    throw new FakeServerError(400, "invalid_code");
  }
}
