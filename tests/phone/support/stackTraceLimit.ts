// React's development build captures a stack for each element. At Jest's 100 frames, that is 30% of a render.
Error.stackTraceLimit = 3;
