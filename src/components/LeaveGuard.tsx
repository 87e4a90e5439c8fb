import { DiscardSheet, type DiscardWording } from './sheet/DiscardSheet';
import {
  type LeaveGuardHandlers,
  type LeaveGuardOptions,
  useLeaveGuard,
} from '../hooks/useLeaveGuard';

type LeaveGuardProps = LeaveGuardOptions & LeaveGuardHandlers & DiscardWording;

/** Guards the screen that renders it. `Screen` has one; a screen needs its own only for other wording. */
export function LeaveGuard({ title, message, ...options }: LeaveGuardProps) {
  const { question } = useLeaveGuard(options);
  return question && <DiscardSheet {...question} title={title} message={message} />;
}
