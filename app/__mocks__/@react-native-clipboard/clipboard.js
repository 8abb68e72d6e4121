/* global jest */
export default {setString: jest.fn()};
