import { useState } from 'react';

import { createIdempotentCaller } from '../services/idempotentCaller';

/** A caller that keeps its unresolved requests until unmount. */
export function useIdempotentCaller() {
  const [sendCall] = useState(createIdempotentCaller);
  return sendCall;
}
