import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import sharp from 'sharp';
import { createCameraPreview } from 'platform/camera-preview';
import { createClassifierAdapter } from 'platform/classifier';
import { createImageDecoderAdapter } from 'platform/image-decoder';
import { createFakeImages } from '../../fakes/libraries/images';

describe('classifier adapter', () => {
  /** Like the library's, the model has one input buffer and one output buffer. It doubles its input. */
  function createClassifier(os, osVersion) {
    const filePaths = new Set();
    const [modelInput, modelOutput] = [new Float32Array(2), new Float32Array(2)];
    const loadTensorflowModel = jest.fn(async () => ({
      inputs: [{ dataType: 'float32', shape: [1, 2] }],
      async run([inputBuffer]) {
        modelInput.set(new Float32Array(inputBuffer));
        await Promise.resolve();
        modelOutput.set(modelInput.map(value => value * 2));
        return [modelOutput.buffer];
      }
    }));
    const FileSystem = {
      MainBundlePath: '/bundles/My App.app',
      TemporaryDirectoryPath: '/cache',
      copyFileAssets: jest.fn(async (assetPath, path) => filePaths.add(path)),
      exists: async path => filePaths.has(path),
      unlink: async path => filePaths.delete(path)
    };
    const classifier = createClassifierAdapter({ loadTensorflowModel, FileSystem, os, osVersion });
    return { classifier, loadTensorflowModel, FileSystem, filePaths };
  }

  it.each([
    ['android', 25, false],
    ['android', 26, true],
    ['ios', '15.1', true]
  ])('reports %s %s as supported: %s, without loading the model', (os, osVersion, expected) => {
    const { classifier, loadTensorflowModel } = createClassifier(os, osVersion);
    expect(classifier.isSupported()).toBe(expected);
    expect(loadTensorflowModel).not.toHaveBeenCalled();
  });

  it('loads the iOS bundle resource once and keeps the outputs of concurrent calls apart', async () => {
    const { classifier, loadTensorflowModel } = createClassifier('ios');
    const outputs = await Promise.all([Float32Array.of(1, 2), Float32Array.of(3, 4)].map(classifier.computeLogits));
    expect(outputs).toEqual([Float32Array.of(2, 4), Float32Array.of(6, 8)]);
    expect(loadTensorflowModel.mock.calls).toEqual([
      [{ url: 'file:///bundles/My%20App.app/species-classifier.tflite' }, []]
    ]);
  });

  it('loads a temporary copy of the Android asset, and repeats a failed load', async () => {
    const { classifier, loadTensorflowModel, FileSystem, filePaths } = createClassifier('android');
    loadTensorflowModel.mockRejectedValueOnce(new Error('out of memory'));
    await expect(classifier.computeLogits(Float32Array.of(1, 2))).rejects.toThrow('out of memory');
    expect(filePaths.size).toBe(0);

    expect(await classifier.computeLogits(Float32Array.of(1, 2))).toEqual(Float32Array.of(2, 4));
    const copyPath = '/cache/species-classifier.tflite';
    expect(FileSystem.copyFileAssets).toHaveBeenLastCalledWith('models/species-classifier.tflite', copyPath);
    expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: `file://${copyPath}` }, []);
    expect(filePaths.size).toBe(0);
  });

  it('rejects an input whose size differs from that of the model', async () => {
    await expect(createClassifier('ios').classifier.computeLogits(new Float32Array(3))).rejects.toThrow(
      'input must hold 2 float32 values, got 12 bytes'
    );
  });
});

describe('image decoder adapter', () => {
  const CHANNEL_VALUES = { R: 10, G: 20, B: 30, A: 255 };

  async function decodeUniformPhoto(photoSize, pixelFormat) {
    const resizeSteps = [];
    const createImage = (width, height) => ({
      width,
      height,
      async resizeAsync(...size) {
        resizeSteps.push(size);
        return createImage(...size);
      },
      async toRawPixelDataAsync() {
        const { buffer } = new Uint8Array(width * height * 4).map((_, index) => CHANNEL_VALUES[pixelFormat[index % 4]]);
        return { buffer, width, height, pixelFormat };
      }
    });
    const Images = { loadFromEncodedImageDataAsync: async ({ width, height }) => createImage(width, height) };
    const photo = { bytes: new Uint8Array(1), ...photoSize };
    return { ...(await createImageDecoderAdapter({ Images }).decodePhoto(photo, 100)), resizeSteps };
  }

  it.each(['RGBA', 'BGRA', 'ARGB', 'ABGR'])('converts %s to RGBA and does not enlarge', async pixelFormat => {
    const { pixels } = await decodeUniformPhoto({ width: 2, height: 1 }, pixelFormat);
    expect([...pixels]).toEqual([10, 20, 30, 255, 10, 20, 30, 255]);
  });

  it('rejects an unknown pixelFormat', async () => {
    await expect(decodeUniformPhoto({ width: 2, height: 1 }, 'unknown')).rejects.toThrow('got unknown');
  });

  it('halves a large photo until one step reaches maxShortSidePx', async () => {
    const { width, height, resizeSteps } = await decodeUniformPhoto({ width: 1200, height: 1600 }, 'RGBA');
    expect(resizeSteps.map(([stepWidth]) => stepWidth)).toEqual([600, 300, 150, 100]);
    expect([width, height]).toEqual([100, 133]);
  });
});

describe('camera preview adapter', () => {
  it('captures a reduced JPEG without EXIF in memory, and releases the native photo', async () => {
    const sensorJpeg = await sharp({ create: { width: 1440, height: 1920, channels: 3, background: 'brown' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();
    const nativePhoto = {
      toImageAsync: () => createFakeImages('ios').loadFromFileAsync(sensorJpeg),
      dispose: jest.fn()
    };
    const photoOutput = { capturePhoto: async () => nativePhoto };
    const CameraPreview = createCameraPreview({
      Camera: 'Camera',
      CommonResolutions: {},
      usePhotoOutput: jest.fn(() => photoOutput)
    });
    const cameraRef = createRef();
    render(<CameraPreview ref={cameraRef} />);
    expect(screen.root.props).toMatchObject({ isActive: true, device: 'back', outputs: [photoOutput] });

    const { bytes, ...size } = await cameraRef.current.capturePhoto();
    const { format, exif } = await sharp(bytes).metadata();
    expect({ ...size, format, exif }).toEqual({ width: 1200, height: 1600, format: 'jpeg', exif: undefined });
    expect(nativePhoto.dispose).toHaveBeenCalledTimes(1);
  });
});
