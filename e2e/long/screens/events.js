export default () => [
  {screen: 'console/Events'},
  {screen: 'console/NewEvent'},
  {screen: 'console/Overview'},
  {screen: 'console/EventSettings'},
  {screen: 'console/Invitations'},
  {screen: 'console/Import'},
  {screen: 'console/Credentials'},
];
