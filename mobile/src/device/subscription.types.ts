// What every listener registration hands back.

export type Unsubscribe = () => void;
