/** Put your server's HTTPS address here before a build. While it is empty, sign-in asks for it. */
export const defaultServerUrl = '';
