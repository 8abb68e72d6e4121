exports.offline = {name: 'offline'};
