import * as FileSystem from '@dr.pogodin/react-native-fs';
import * as MapLibre from '@maplibre/maplibre-react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as DocumentPicker from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler, Linking, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import Config from 'react-native-config';
import Contacts from 'react-native-contacts';
import Geolocation from 'react-native-geolocation-service';
import * as ImagePicker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import { Navigation } from 'react-native-navigation';
import { Images } from 'react-native-nitro-image';
import Sound from 'react-native-nitro-sound';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import * as Permissions from 'react-native-permissions';
import * as Base64 from 'react-native-quick-base64';
import { install as installCrypto } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import * as VisionCamera from 'react-native-vision-camera';
import * as ZipArchive from 'react-native-zip-archive';
import { createPlatform } from './create-platform';

/** The import throws on Android 7, where react-native.config.js leaves the native package out. */
async function loadTensorflowModel(source, delegates) {
  const Tflite = await import('react-native-fast-tflite');
  return Tflite.loadTensorflowModel(source, delegates);
}

/** Returns the phone's platform object. This is the one file that imports native libraries. */
export function createNativePlatform() {
  return createPlatform({
    AppState,
    BackHandler,
    BaravikModule: NativeModules.BaravikModule,
    Base64,
    Clipboard,
    CompassHeading,
    Config,
    Contacts,
    DateTimePicker,
    DateTimePickerAndroid,
    DocumentPicker,
    FileSystem,
    Geolocation,
    ImagePicker,
    Images,
    KeepAwake,
    Keychain,
    Linking,
    MapLibre,
    NativeEventEmitter,
    Navigation,
    NitroSQLite,
    Permissions,
    Share,
    Sound,
    VisionCamera,
    XMLHttpRequest: globalThis.XMLHttpRequest,
    ZipArchive,
    createAsyncStorage,
    getLocales,
    installCrypto,
    loadTensorflowModel,
    os: Platform.OS,
    osVersion: Platform.Version
  });
}
