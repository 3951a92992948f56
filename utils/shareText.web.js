/** Phone browsers have a share sheet; many on a PC have none. */
export const canShareText = Boolean(navigator.share);

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
