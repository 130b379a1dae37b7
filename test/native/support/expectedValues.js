const APPLE_TEAM_ID = 'ABCDE12345';
const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'zh-Hant', 'es', 'pt', 'vi', 'id'];

module.exports = { APPLE_TEAM_ID, LANGUAGES };
