const EVENT_NAMES = ["online", "offline"];

export const network = {
  subscribe: (listener) => {
    const handleChange = () => listener();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, handleChange));
    return () =>
      EVENT_NAMES.forEach((name) =>
        window.removeEventListener(name, handleChange),
      );
  },
};
