export interface Entitlement {
  adsRemoved: boolean;
}

export interface Billing {
  getProduct(): Promise<Entitlement>;
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
