export default () => [
  {screen: 'Inbox', as: 'staff'},
  {screen: 'NoticeSettings'},
];
