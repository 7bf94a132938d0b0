export const PROJECT_ID = 'demo-sitwell';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_BASE_PORT = 8081;

const SERVER_NAMES = [
  'preview',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'billing',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'apple',
] as const;

export type Ports = Record<(typeof SERVER_NAMES)[number], number>;

/** Returns consecutive ports starting at `basePort`, which defaults to `SITWELL_PORT`. */
export function getPorts(basePort = Number(process.env.SITWELL_PORT ?? DEFAULT_BASE_PORT)): Ports {
  return Object.fromEntries(SERVER_NAMES.map((name, index) => [name, basePort + index])) as Ports;
}
