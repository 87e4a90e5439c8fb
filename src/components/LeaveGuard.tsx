import { DiscardSheet, type DiscardWording } from './sheet/DiscardSheet';
import { type LeaveGuardOptions, useLeaveGuard } from '../hooks/useLeaveGuard';

interface LeaveGuardProps extends LeaveGuardOptions, DiscardWording {
  onBack?: () => void;
}

/** Guards the screen that renders it. `Screen` has one; a screen needs its own only for other wording. */
export function LeaveGuard({ title, message, onBack, ...options }: LeaveGuardProps) {
  const { question } = useLeaveGuard(options, onBack);
  return question && <DiscardSheet {...question} title={title} message={message} />;
}
