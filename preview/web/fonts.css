@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('../../node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
