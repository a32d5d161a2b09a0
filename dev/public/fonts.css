@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('/app-assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('/app-assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('/app-assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('/app-assets/fonts/PlusJakartaSans-Bold.ttf');
}
