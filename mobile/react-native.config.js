const path = require('node:path');

module.exports = {
  dependencies: {
    // Delete the next line to build without the package. The app then reports its abilities as absent.
    'phone-extras': { root: path.join(__dirname, 'modules/phone-extras') },
  },
};
