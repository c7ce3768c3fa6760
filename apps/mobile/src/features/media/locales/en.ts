export const en = {
  add: {
    video: 'Upload a video',
    image: 'Upload a picture',
    any: 'Upload a video or picture',
  },
  accepted: {
    video: 'MP4 or MOV, up to {{videoMb}} MB.',
    image: 'JPEG, PNG or WebP, up to {{pictureMb}} MB.',
    any: 'A video up to {{videoMb}} MB, or a picture up to {{pictureMb}} MB.',
  },
  notAVideo: 'Choose an MP4 or MOV video.',
  uploading: 'Uploading… {{share}}',
  stop: 'Stop the upload',
  remove: 'Remove',
  errors: {
    media_missing: 'The file did not arrive. Please choose it again.',
    media_too_large: 'This file is larger than {{maxMb}} MB. Shorten the video, then try again.',
    media_unsupported: 'Choose an MP4 or MOV video, or a JPEG, PNG or WebP picture.',
    video_unreadable:
      'This video is damaged, so the place where it was filmed cannot be removed from it. Export it again as an MP4, then upload the copy.',
    picture_too_large: 'This picture is larger than {{maxMb}} MB. Choose a smaller one.',
    picture_unsupported: 'Choose a JPEG, PNG or WebP picture.',
    picture_unreadable: 'This picture could not be opened. Choose another one.',
  },
  fieldErrors: {
    upload_running: 'Wait until the upload has finished.',
  },
};
