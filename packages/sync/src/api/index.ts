/** The shapes of the calls that are not sync. Forms and the server check their input with the same schemas. */
export * from './accounts';
export * from './diary';
export * from './records';
export * from './sync';
