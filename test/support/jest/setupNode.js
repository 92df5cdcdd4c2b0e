// Stops firebase-admin from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
