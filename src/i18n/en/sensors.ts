import { axes, types } from './sensorTypes';

export const sensors = {
  types,
  axes,
  wakeUpTwin: 'wake-up',
  otherTypes: 'Other types',
  summary_one: '{{count}} sensor · {{targets}} of {{limit}} targets',
  summary_other: '{{count}} sensors · {{targets}} of {{limit}} targets',
  empty: 'No sensors reported by this device.',
  failed: 'The sensor list could not be read',
  missing: 'This sensor is no longer reported',
  target: {
    add: 'Add to targets',
    remove: 'Remove from targets',
    toggle: 'Add to targets: {{title}}',
    limit: 'Up to {{limit}} targets.',
    locked: 'Stop the measurement to change targets.',
  },
  unsupported: {
    oneShot: 'Cannot be measured: it fires once and switches off.',
    permission:
      'Cannot be measured: it needs a permission that this app does not ask for.',
    undocumented: 'Cannot be measured: its values are not documented.',
  },
  detail: {
    title: 'Sensor',
    about: 'About this sensor',
    name: 'Name',
    vendor: 'Vendor',
    version: 'Version',
    range: 'Range',
    resolution: 'Resolution',
    power: 'Power',
    unit: 'Unit',
    noUnit: 'No unit',
    coordinateSystem: 'Coordinate system',
    reporting: 'Reports',
    wakeUp: 'Wakes the phone',
    type: 'Android type',
    axes: 'Measurable values',
    help: 'What it measures',
    undocumentedHelp:
      'Android does not describe this type of sensor. Only its manufacturer knows what its values mean.',
  },
  reporting: {
    continuous: 'Continuously',
    onChange: 'On change',
    oneShot: 'Once',
    special: 'On an event',
  },
  coordinates: {
    device: {
      name: 'Device',
      help: 'Hold the device in its natural orientation, upright for a phone: X points right, Y up and Z out of the screen. The axes do not change when the screen rotates.',
    },
    world: {
      name: 'World',
      help: 'The values are relative to the surroundings. For sensors that use the compass, X points east, Y to magnetic north and Z to the sky.',
    },
    none: {
      name: 'None',
      help: 'The values do not follow the axes of the phone or of the Earth.',
    },
  },
};
