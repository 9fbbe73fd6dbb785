export const types = {
  accelerometer: {
    name: 'Accelerometer',
    help: 'Acceleration along each axis, including gravity. A phone lying face up on a table reads about 9.81\u00A0m/s² on Z.',
  },
  gyroscope: {
    name: 'Gyroscope',
    help: 'How fast the phone turns around each axis. Seen from the positive end of an axis, anticlockwise is positive. A phone at rest reads about 0.',
  },
  magneticField: {
    name: 'Magnetic field',
    help: 'The magnetic field along each axis. The Earth’s field is about 25 to 65\u00A0µT in all; magnets and metal nearby change the reading.',
  },
  pressure: {
    name: 'Barometer',
    help: 'Air pressure where the phone is. It is about 1013\u00A0hPa at sea level and falls by about 1\u00A0hPa for every 8\u00A0m that you climb.',
  },
  light: {
    name: 'Light',
    help: 'How much light falls on the sensor. A room is a few hundred lux and daylight is 10,000 or more. It reports only when the level changes.',
  },
  proximity: {
    name: 'Proximity',
    help: 'The distance to whatever is in front of the screen. Many phones report only two values: their full range for far, and a smaller one for near.',
  },
  ambientTemperature: {
    name: 'Ambient temperature',
    help: 'The temperature of the air around the phone. The phone’s own heat can raise it.',
  },
  temperature: {
    name: 'Device temperature',
    help: 'A temperature inside the phone. Where it is taken differs between models.',
  },
  humidity: {
    name: 'Relative humidity',
    help: 'The water vapour in the air, as a share of the most that the air could hold at its temperature.',
  },
  hingeAngle: {
    name: 'Hinge angle',
    help: 'The angle between the two halves of a folding device, from 0° to 360°.',
  },
  gravity: {
    name: 'Gravity',
    help: 'The part of the acceleration that is due to gravity. It shows how the phone is tilted, and its length stays near 9.81\u00A0m/s².',
  },
  linearAcceleration: {
    name: 'Linear acceleration',
    help: 'Acceleration along each axis with gravity taken out. A phone at rest reads about 0.',
  },
  rotationVector: {
    name: 'Rotation vector',
    help: 'Which way the phone faces, as a unit quaternion (X, Y, Z, W). Heading accuracy is the phone’s own estimate of its error, where it gives one.',
  },
  gameRotationVector: {
    name: 'Game rotation vector',
    help: 'Which way the phone faces, as a unit quaternion worked out without the compass. Magnets do not disturb it, but Y does not point north and may drift.',
  },
  geomagneticRotationVector: {
    name: 'Geomagnetic rotation vector',
    help: 'Which way the phone faces, as a unit quaternion worked out without the gyroscope. It uses less power than the rotation vector and is noisier.',
  },
  orientation: {
    name: 'Orientation',
    help: 'Three angles: azimuth from magnetic north (0° north, 90° east), pitch around X and roll around Y. Android keeps it for older apps; the rotation vector is more reliable.',
  },
  heading: {
    name: 'Heading',
    help: 'The direction in which the device points, from true north (0° north, 90° east). The real direction is within the stated accuracy 68% of the time.',
  },
  pose: {
    name: 'Pose (6DoF)',
    help: 'The device’s rotation as a quaternion and its position from an arbitrary origin, then the change in both since the previous reading, and a sequence number.',
  },
  rawAccelerometer: {
    name: 'Uncalibrated accelerometer',
    help: 'Acceleration before the phone corrects its bias, and the bias that it estimates. Subtract the bias to get the calibrated value.',
  },
  rawGyroscope: {
    name: 'Uncalibrated gyroscope',
    help: 'The rate of turn before the phone corrects its drift, and the drift that it estimates. Subtract the drift to get the calibrated value.',
  },
  rawMagneticField: {
    name: 'Uncalibrated magnetic field',
    help: 'The magnetic field including that of the phone’s own parts, and the estimate of that bias. Subtract the bias to get the calibrated value.',
  },
  limitedAccelerometer: {
    name: 'Limited-axes accelerometer',
    help: 'An accelerometer that lacks one or two axes. The last three values are 1 for an axis that it has and 0 for one that it lacks.',
  },
  limitedGyroscope: {
    name: 'Limited-axes gyroscope',
    help: 'A gyroscope that lacks one or two axes. The last three values are 1 for an axis that it has and 0 for one that it lacks.',
  },
  rawLimitedAccelerometer: {
    name: 'Uncalibrated limited-axes accelerometer',
    help: 'Acceleration before its bias is corrected, the estimated bias, and a 1 or 0 for whether each axis is present.',
  },
  rawLimitedGyroscope: {
    name: 'Uncalibrated limited-axes gyroscope',
    help: 'The rate of turn before its drift is corrected, the estimated drift, and a 1 or 0 for whether each axis is present.',
  },
  headTracker: {
    name: 'Head tracker',
    help: 'How the wearer’s head is turned, as a rotation vector, and how fast it is turning. Its axes follow the head. Android usually keeps it from apps.',
  },
  offBody: {
    name: 'Off-body detector',
    help: 'Whether the device is being worn: 1 on the body, 0 off it.',
  },
  stepCounter: {
    name: 'Step counter',
    help: 'The steps counted while the sensor was on, since the phone last started.',
  },
  stepDetector: {
    name: 'Step detector',
    help: 'Sends a 1 for each step.',
  },
  heartRate: {
    name: 'Heart rate',
    help: 'Heartbeats per minute, while the sensor touches the skin.',
  },
  heartBeat: {
    name: 'Heartbeat',
    help: 'One event for each heartbeat, with the sensor’s confidence in it from 0 to 1.',
  },
  significantMotion: {
    name: 'Significant motion',
    help: 'Fires once when you start to go somewhere, on foot or in a vehicle, then switches itself off.',
  },
  stationaryDetect: {
    name: 'Stationary detector',
    help: 'Fires once when the phone has been still for at least 5 seconds.',
  },
  motionDetect: {
    name: 'Motion detector',
    help: 'Fires once when the phone has been moving for at least 5 seconds.',
  },
  tiltDetector: {
    name: 'Tilt detector',
    help: 'Tells the system that the phone has been tilted.',
  },
  wakeGesture: {
    name: 'Wake gesture',
    help: 'Tells the system of a movement that should wake the screen.',
  },
  glanceGesture: {
    name: 'Glance gesture',
    help: 'Tells the system of a movement that should light the screen briefly.',
  },
  pickUpGesture: {
    name: 'Pick-up gesture',
    help: 'Tells the system that the phone has been picked up.',
  },
  wristTiltGesture: {
    name: 'Wrist tilt gesture',
    help: 'Tells the system that a watch has been turned towards its wearer.',
  },
  deviceOrientation: {
    name: 'Device orientation',
    help: 'Tells the system which edge of the phone is up, so that it can rotate the screen.',
  },
};

export const axes = {
  x: 'X',
  y: 'Y',
  z: 'Z',
  w: 'W',
  bias_x: 'Bias X',
  bias_y: 'Bias Y',
  bias_z: 'Bias Z',
  drift_x: 'Drift X',
  drift_y: 'Drift Y',
  drift_z: 'Drift Z',
  has_x: 'Has X',
  has_y: 'Has Y',
  has_z: 'Has Z',
  position_x: 'Position X',
  position_y: 'Position Y',
  position_z: 'Position Z',
  turn_x: 'Turn X',
  turn_y: 'Turn Y',
  turn_z: 'Turn Z',
  turn_w: 'Turn W',
  shift_x: 'Shift X',
  shift_y: 'Shift Y',
  shift_z: 'Shift Z',
  rate_x: 'Rate X',
  rate_y: 'Rate Y',
  rate_z: 'Rate Z',
  sequence: 'Sequence',
  heading_accuracy: 'Heading accuracy',
  azimuth: 'Azimuth',
  pitch: 'Pitch',
  roll: 'Roll',
  heading: 'Heading',
  accuracy: 'Accuracy',
  pressure: 'Pressure',
  illuminance: 'Illuminance',
  distance: 'Distance',
  temperature: 'Temperature',
  humidity: 'Humidity',
  angle: 'Angle',
  worn: 'Worn',
  steps: 'Steps',
  event: 'Event',
  heart_rate: 'Heart rate',
  confidence: 'Confidence',
};
