import { briefsOfJob } from './lists/briefs';
import { queuePictures } from './pictures';
import { editRecord } from './records';

export async function addPhoto(sql, id, jobId, phase) {
  await queuePictures(sql, 'upload', 'photo', [id]);
  await editRecord(sql, 'photo', id, { jobId, phase, takenAt: sql.timestamp() });
}

export const removePhoto = (sql, id) => editRecord(sql, 'photo', id, { deleted: true });

/** Oldest first. */
export const photosOfJob = (sql, jobId) => briefsOfJob(sql, 'photo', jobId, 'takenAt', ['phase']);
