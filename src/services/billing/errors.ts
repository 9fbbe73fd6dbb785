/** The store answered and said no. Any other rejection means that it could not be reached. */
export class StoreRefusedError extends Error {}
