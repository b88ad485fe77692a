export type Unsubscribe = () => void;
export type Subscribe = (listener: () => void) => Unsubscribe;
