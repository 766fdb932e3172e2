"""Muon for the hidden weight matrices and AdamW for the other parameters, in a form that a CUDA graph can capture.

torch.optim.Muon rejects convolution kernels, which hold most of this model's computation.
"""

from collections import defaultdict

import torch
from torch import Tensor

from recognizer.model import Recognizer

MOMENTUM = 0.95
WEIGHT_DECAY = 0.08
MAX_GRADIENT_NORM = 1.0
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEPS = 5
# The typical RMS of an AdamW update, so that both optimizers can share one learning rate.
UPDATE_RMS = 0.2


def orthogonalize_matrices(matrices: Tensor) -> Tensor:
    """Brings the singular values of each matrix in [count, rows, columns] close to 1."""
    if matrices.shape[1] > matrices.shape[2]:
        return orthogonalize_matrices(matrices.mT).mT
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrices = matrices / (matrices.norm(dim=(1, 2), keepdim=True) + 1e-12)
    if matrices.is_cuda:
        matrices = matrices.bfloat16()
    for _ in range(NEWTON_SCHULZ_STEPS):
        gram = matrices @ matrices.mT
        polynomial = torch.baddbmm(gram, gram, gram, beta=cubic, alpha=quintic)
        matrices = torch.baddbmm(matrices, polynomial, matrices, beta=linear)
    return matrices.float()


class Optimizer:
    def __init__(self, model: Recognizer) -> None:
        self.parameters = list(model.parameters())
        self.learning_rate = torch.zeros((), device=self.parameters[0].device)
        self.weights_by_shape: dict[torch.Size, list[Tensor]] = defaultdict(list)
        other_parameters = []
        for name, parameter in model.named_parameters():
            if parameter.ndim > 1 and parameter.shape[1] > 1 and not name.startswith("head"):
                self.weights_by_shape[parameter.shape].append(parameter)
            else:
                other_parameters.append(parameter)
        self.momenta = {
            shape: self.learning_rate.new_zeros((len(weights), *shape)).flatten(2)
            for shape, weights in self.weights_by_shape.items()
        }
        self.adam = torch.optim.AdamW(
            other_parameters, self.learning_rate, (0.9, 0.99), fused=True, capturable=self.learning_rate.is_cuda
        )

    @torch.no_grad()
    def update_parameters(self) -> None:
        torch.nn.utils.clip_grad_norm_(self.parameters, MAX_GRADIENT_NORM)
        self.adam.step()
        decay = 1 - WEIGHT_DECAY * self.learning_rate
        for shape, weights in self.weights_by_shape.items():
            gradients = torch.stack([weight.grad for weight in weights if weight.grad is not None]).flatten(2)
            momentum = self.momenta[shape].lerp_(gradients, 1 - MOMENTUM)
            updates = orthogonalize_matrices(gradients.lerp(momentum, MOMENTUM))
            updates *= self.learning_rate * (UPDATE_RMS * max(updates.shape[1:]) ** 0.5)
            for weight, update in zip(weights, updates, strict=True):
                weight.mul_(decay).sub_(update.reshape(shape))
        for parameter in self.parameters:
            parameter.grad = None
