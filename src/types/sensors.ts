export interface RawSensor {
  name: string;
}

export interface SensorsPort {
  listSensors(): Promise<RawSensor[]>;
}
