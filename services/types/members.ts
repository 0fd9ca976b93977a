export type TokenStorage = object;
export type PhotoService = object;
export type PushService = object;
