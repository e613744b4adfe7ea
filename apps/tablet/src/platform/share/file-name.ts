/** Names are made from what users type, such as a site's name, so they can hold what no file system takes. */
export const safeFileName = (name: string): string => name.replace(/[^\p{L}\p{N} ._()-]+/gu, '-');
