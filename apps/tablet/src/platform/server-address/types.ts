/** The server that the app came from. An installed app has none, and asks at sign-in. */
export type OwnServer = string | undefined;
