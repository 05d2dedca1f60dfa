// Map packs: the limits that server and phone both enforce.

export const PACK_BYTES_MAX = 300 * 1000 * 1000;
export const PACKS_TOTAL_BYTES_MAX = 2 * 1000 * 1000 * 1000;
