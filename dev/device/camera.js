import Viewfinder from "./Viewfinder";

export const camera = {
  isAvailable: async () => {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some(({ kind }) => kind === "videoinput");
  },
  hasPermission: async () => {
    const { state } = await navigator.permissions.query({ name: "camera" });
    return state === "granted";
  },
  requestPermission: async () => {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  Viewfinder,
};
