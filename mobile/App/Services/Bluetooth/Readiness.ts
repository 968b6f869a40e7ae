/** Why the radio cannot be used. Each has its own screen and remedy. */
export type Obstacle =
  | 'notAsked'
  | 'denied'
  | 'blocked'
  | 'locationDenied'
  | 'locationBlocked'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unsupported';

export type Readiness = 'checking' | 'ready' | Obstacle;
