export const OTHER_LICENCES = {
  'SIL Open Font License 1.1': [
    ['© 2020 The Inter Project Authors', 'The Inter typeface'],
    ['© 2018 The Fraunces Project Authors', 'The Fraunces typeface'],
  ],
  'Apache License 2.0': [['© Pictogrammers', 'Material Design Icons']],
};

/** Packages under the MIT licence, by who holds the copyright. A test holds this to package.json. */
export const MIT_PACKAGES: Record<string, string> = {
  'Meta Platforms, Inc. and affiliates':
    'react, react-dom, react-native, @react-native-async-storage/async-storage',
  '650 Industries, Inc.':
    'expo, expo-file-system, expo-font, expo-image, expo-image-manipulator, expo-image-picker, expo-keep-awake, expo-localization, expo-splash-screen, expo-sqlite, expo-status-bar, expo-system-ui',
  'React Navigation Contributors':
    '@react-navigation/native, @react-navigation/native-stack, @react-navigation/bottom-tabs',
  'Software Mansion':
    'react-native-gesture-handler, react-native-reanimated, react-native-screens, react-native-worklets',
  'Beier (Bill) Luo': 'react-hook-form, @hookform/resolvers',
  'Joel Arvidsson': '@expo/vector-icons',
  'React Native Community': '@react-native-community/datetimepicker',
  'Hoa Phan': 'react-native-element-dropdown',
  'Th3rd Wave': 'react-native-safe-area-context',
  Horcrux: 'react-native-svg',
  'Nicolas Gallagher': 'react-native-web',
  'jQuery Foundation and other contributors': 'lodash.debounce',
  'Andrey Sitnik': 'nanoid',
  'Colin McDonnell': 'zod',
};

export const MIT_TERMS = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];
