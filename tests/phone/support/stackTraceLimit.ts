// React's development build captures a stack for each element, which is slow at Jest's 100 frames.
// jest-expo finds a native module's mock through the stack, so the limit cannot be much lower.
Error.stackTraceLimit = 10;
