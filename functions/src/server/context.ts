import type { ServerParts } from './parts';
import type { CallKind, CallName, CallOutput, ParsedCallInput } from '../../../core/contracts';
import type { User } from '../../../core/schemas/user';
import type { UnitOfWork } from '../store/UnitOfWork';

/** One attempt at one atomic commit. */
export interface StoreContext extends ServerParts {
  store: UnitOfWork;
}

/** What a verified token says about its bearer. */
export interface Session {
  userId: string;
  sessionEpoch: number;
  signedInAt: number;
}

export interface CallerContext extends StoreContext {
  caller: User;
  session: Session;
}

export type CallContext<Name extends CallName> = (CallKind<Name> extends 'public'
  ? StoreContext
  : CallerContext) & {
  input: ParsedCallInput<Name>;
};

export interface CallSource {
  /** Identifies the network that the call came from. It needs a secret that most functions lack. */
  getSourceId(): string;
}

/** Reads through `store` and stages its writes there. It runs again after a write conflict. */
export type CallHandler<Name extends CallName> = (
  context: CallContext<Name> & CallSource,
) => Promise<CallOutput<Name>>;

export type CallHandlers = { [Name in CallName]: CallHandler<Name> };
