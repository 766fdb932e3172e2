"""SOAP (Vyas et al., 2024): Adam in the eigenbasis of each weight matrix's gradient covariance.

Folding the batch norms leaves the network ill-conditioned, so SOAP learns more from each line than Adam does.
"""

from collections.abc import Mapping

import torch
from torch import Tensor

MOMENTUM = 0.9
VARIANCE_DECAY = 0.98
COVARIANCE_DECAY = 0.99
EARLY_BASIS_STEPS = (6, 20, 50)
BASIS_INTERVAL = 100
MAX_GRADIENT_NORM = 1.0
WEIGHT_DECAY = 0.004
# A longer axis is not rotated: it would cost more time than it saves.
MAX_ROTATED_ROWS = 512
MAX_ROTATED_COLUMNS = 1500
EPSILON = 1e-9


def compute_eigenbasis(covariance: Tensor) -> Tensor:
    identity = torch.eye(len(covariance), device=covariance.device)
    basis: Tensor = torch.linalg.eigh(covariance / (covariance.trace() + EPSILON) + EPSILON * identity).eigenvectors
    return basis


class AdamState:
    def __init__(self, matrix: Tensor) -> None:
        self.momentum, self.variance = torch.zeros_like(matrix), torch.zeros_like(matrix)

    def compute_update(self, gradient: Tensor, step_count: int) -> Tensor:
        self.momentum.lerp_(gradient, 1 - MOMENTUM)
        self.variance.lerp_(gradient.square(), max(1 / step_count, 1 - VARIANCE_DECAY))
        return self.momentum / (self.variance.sqrt() + EPSILON)


class Rotation:
    """The eigenbasis of the gradient covariance along one axis of a weight matrix."""

    def __init__(self, matrix: Tensor, axis: int) -> None:
        self.axis = axis
        self.basis = torch.eye(matrix.shape[axis], device=matrix.device)
        self.covariance = torch.zeros_like(self.basis)

    def multiply_axis(self, transform: Tensor, matrix: Tensor) -> Tensor:
        return transform @ matrix if self.axis == 0 else matrix @ transform.T

    def add_gradient(self, gradient: Tensor) -> None:
        vectors = gradient.movedim(self.axis, 0)
        self.covariance.addmm_(vectors, vectors.T, beta=COVARIANCE_DECAY)


class SoapState(AdamState):
    """Keeps Adam's moments in the rotated coordinates."""

    def __init__(self, matrix: Tensor) -> None:
        super().__init__(matrix)
        limits = (MAX_ROTATED_ROWS, MAX_ROTATED_COLUMNS)
        self.rotations = [Rotation(matrix, axis) for axis, limit in enumerate(limits) if matrix.shape[axis] <= limit]

    def update_basis(self, rotation: Rotation) -> None:
        basis = compute_eigenbasis(rotation.covariance)
        change = basis.T @ rotation.basis
        self.momentum = rotation.multiply_axis(change, self.momentum)
        self.variance = rotation.multiply_axis(change.square(), self.variance)
        rotation.basis = basis

    def compute_update(self, gradient: Tensor, step_count: int) -> Tensor:
        rotated_gradient = gradient
        for rotation in self.rotations:
            rotation.add_gradient(gradient)
            if step_count in EARLY_BASIS_STEPS or step_count % BASIS_INTERVAL == 0:
                self.update_basis(rotation)
            rotated_gradient = rotation.multiply_axis(rotation.basis.T, rotated_gradient)
        update = super().compute_update(rotated_gradient, step_count)
        for rotation in self.rotations:
            update = rotation.multiply_axis(rotation.basis, update)
        return update


class Optimizer:
    def __init__(self, scale_by_parameter: Mapping[Tensor, float]) -> None:
        self.parameters, self.scales = list(scale_by_parameter), list(scale_by_parameter.values())
        matrices = [parameter.detach().reshape(len(parameter), -1) for parameter in self.parameters]
        self.states = [SoapState(matrix) if matrix.shape[1] > 1 else AdamState(matrix) for matrix in matrices]
        self.step_count = 0

    def apply_gradients(self, learning_rate: float) -> None:
        """Takes one step and clears the gradients. `learning_rate` is multiplied by each parameter's scale."""
        torch.nn.utils.clip_grad_norm_(self.parameters, MAX_GRADIENT_NORM)
        self.step_count += 1
        for parameter, state, scale in zip(self.parameters, self.states, self.scales, strict=True):
            assert parameter.grad is not None
            update = state.compute_update(parameter.grad.reshape(len(parameter), -1), self.step_count)
            if parameter.dim() > 1:
                parameter.data.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.data.sub_(update.reshape(parameter.shape), alpha=learning_rate * scale)
            parameter.grad = None
