export const DeleteDataButton = () => null;
