const PROGRESS_INTERVAL_MS = 250;

function measureLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

/** Records from the browser's microphone and plays through its speakers. */
export function createAudioStandIn({ files }) {
  let releaseVoiceRecorder = null;
  let releasePlayer = null;

  return {
    async startRecording(path, { onProgress }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
      audioContext.createMediaStreamSource(stream).connect(analyser);

      const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64000 });
      const dataEvent = new Promise(resolve => recorder.addEventListener('dataavailable', resolve));
      recorder.start();
      const startTimeMs = performance.now();
      const intervalId = setInterval(() => {
        if (recorder.state === 'recording') {
          onProgress({ positionMs: performance.now() - startTimeMs, levelDb: measureLevelDb(analyser) });
        }
      }, PROGRESS_INTERVAL_MS);

      releaseVoiceRecorder = async () => {
        clearInterval(intervalId);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        audioContext.close();
        await files.writeFile(path, new Uint8Array(await (await dataEvent).data.arrayBuffer()));
      };
    },

    stopRecording: async () => releaseVoiceRecorder?.(),

    async startPlayback(path, { onProgress, onEnd }) {
      const player = new Audio(await files.getDisplayUri(path));
      const controller = new AbortController();
      const options = { signal: controller.signal };
      player.addEventListener('timeupdate', () => onProgress({ positionMs: player.currentTime * 1000 }), options);
      player.addEventListener('ended', () => onEnd(), options);
      releasePlayer = () => {
        controller.abort();
        player.pause();
      };
      await player.play();
    },

    stopPlayback: async () => releasePlayer?.()
  };
}
