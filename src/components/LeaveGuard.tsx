import { DiscardSheet, type DiscardWording } from './sheet/DiscardSheet';
import { type LeaveGuardOptions, useLeaveGuard } from '../hooks/useLeaveGuard';

interface LeaveGuardProps extends LeaveGuardOptions, DiscardWording {
  onBack?: () => void;
  /** Deletes what the discarded input has already left on the server. */
  onDiscard?: () => void;
}

/** Guards the screen that renders it. `Screen` has one; a screen needs its own only for other wording. */
export function LeaveGuard({ title, message, onBack, onDiscard, ...options }: LeaveGuardProps) {
  const { question } = useLeaveGuard(options, onBack);
  if (!question) return null;

  const discardInput = () => {
    onDiscard?.();
    question.onDiscard();
  };
  return <DiscardSheet {...question} title={title} message={message} onDiscard={discardInput} />;
}
