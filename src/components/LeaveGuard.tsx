import { DiscardSheet, type DiscardWording } from './sheet/DiscardSheet';
import { type ScreenGuardOptions, useLeaveGuard } from '../hooks/useLeaveGuard';

type LeaveGuardProps = ScreenGuardOptions & DiscardWording;

/** Guards the screen that renders it, in place of the guard in `Screen`. */
export function LeaveGuard({ title, message, ...options }: LeaveGuardProps) {
  const { question } = useLeaveGuard(options);
  return question && <DiscardSheet {...question} title={title} message={message} />;
}
