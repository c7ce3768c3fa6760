/** Injects the `PushSender` that the entry handed in, or null. */
export const PUSH_CHANNEL = Symbol('PushChannel');
